/** All that the phone's storage code takes from React Native. */
export const Platform = { OS: "android" };
