// `npm run dev:dispatch [call type]`: posts a sample dispatch to the server of `npm run dev`.
import { buildSampleDispatch, sendDispatch } from './integrations/dispatch';
import { getDevelopmentDatabaseUrl, queryDatabase } from './stack/database';

const SERVER_URL = `http://127.0.0.1:${process.env.PORT ?? 3000}`;
const DEMO_ADMIN_EMAIL = 'chief@bugle.test';

async function postSampleDispatch(): Promise<void> {
  const { rows } = await queryDatabase(getDevelopmentDatabaseUrl(), (client) =>
    client.query<{ department_id: string }>('SELECT department_id FROM members WHERE email = $1', [
      DEMO_ADMIN_EMAIL,
    ]),
  );
  if (!rows[0]) throw new Error(`no member has the email ${DEMO_ADMIN_EMAIL}`);
  const callType = process.argv.slice(2).join(' ');
  const dispatch = buildSampleDispatch(callType === '' ? {} : { type: callType });
  const { incidentId } = await sendDispatch(SERVER_URL, rows[0].department_id, dispatch);
  console.log(`Dispatched ${dispatch.type} at ${dispatch.address} as incident ${incidentId}`);
}

postSampleDispatch().catch((error: Error) => {
  console.error(
    `Cannot post the dispatch (${error.message}). It needs npm run dev running, with the demo CAD key.`,
  );
  process.exitCode = 1;
});
