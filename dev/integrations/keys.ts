/** The demo department's keys. They exist only in development and in tests. */
export const DEMO_CAD_KEY = 'bugle-demo-cad-key-0001';
export const DEMO_EOC_KEY = 'bugle-demo-eoc-key-0001';
