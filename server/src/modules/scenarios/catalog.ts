import { MAYDAY_CHECKLIST } from '../templates/built-in/definitions.js';
import firstIncident from './data/first-incident.json' with { type: 'json' };
import highwayCrash from './data/highway-crash.json' with { type: 'json' };
import houseFire from './data/house-fire.json' with { type: 'json' };
import houseFireMayday from './data/house-fire-mayday.json' with { type: 'json' };
import ruralFire from './data/rural-fire.json' with { type: 'json' };
import { type Scenario, scenarioSchema } from './schemas.js';

/** In the order that the app lists them. An invalid file stops the server at startup. */
export const SCENARIOS: Scenario[] = [
  firstIncident,
  houseFire,
  highwayCrash,
  ruralFire,
  houseFireMayday,
]
  .map((data) => scenarioSchema.parse(data))
  .map(addMaydayChecklist);

function addMaydayChecklist(scenario: Scenario): Scenario {
  const checklists = [...scenario.template.checklists, MAYDAY_CHECKLIST];
  return { ...scenario, template: { ...scenario.template, checklists } };
}
