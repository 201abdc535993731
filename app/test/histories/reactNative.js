// All that the stand-ins in the histories' bundle ask of React Native.
export const Platform = { OS: 'ios' };
