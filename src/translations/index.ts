import { createInstance, type i18n } from 'i18next';

import alerts from './en/alerts.json';
import auth from './en/auth.json';
import board from './en/board.json';
import checklists from './en/checklists.json';
import common from './en/common.json';
import dashboard from './en/dashboard.json';
import divisions from './en/divisions.json';
import eoc from './en/eoc.json';
import exportText from './en/export.json';
import hydrants from './en/hydrants.json';
import incidents from './en/incidents.json';
import integrations from './en/integrations.json';
import inventory from './en/inventory.json';
import log from './en/log.json';
import map from './en/map.json';
import mayday from './en/mayday.json';
import par from './en/par.json';
import photos from './en/photos.json';
import preplans from './en/preplans.json';
import replay from './en/replay.json';
import roster from './en/roster.json';
import settings from './en/settings.json';
import sharing from './en/sharing.json';
import shell from './en/shell.json';
import shifts from './en/shifts.json';
import simulator from './en/simulator.json';
import staffing from './en/staffing.json';
import sync from './en/sync.json';
import templates from './en/templates.json';
import training from './en/training.json';
import transfer from './en/transfer.json';
import victims from './en/victims.json';

const translation = {
  alerts,
  auth,
  board,
  checklists,
  common,
  dashboard,
  divisions,
  eoc,
  export: exportText,
  hydrants,
  incidents,
  integrations,
  inventory,
  log,
  map,
  mayday,
  par,
  photos,
  preplans,
  replay,
  roster,
  settings,
  sharing,
  shell,
  shifts,
  simulator,
  staffing,
  sync,
  templates,
  training,
  transfer,
  victims,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

/** A key is its file's name and the path within it: `t('board.addUnit')`. */
export function createTranslator(): i18n {
  const translator = createInstance();
  void translator.init({
    lng: 'en',
    resources: { en: { translation } },
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would only corrupt names.
    interpolation: { escapeValue: false },
  });
  return translator;
}
