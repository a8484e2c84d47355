// Jest maps stylesheet imports here: NativeWind compiles them only under Metro.
export {};
