// Stands in for expo-secure-store. Like iOS, it starts with what an earlier install left.
const items = new Map([["nhip.credential", "left by an earlier install"]]);

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = "this device only";
export const getItemAsync = async (key) => items.get(key) ?? null;
export const setItemAsync = jest.fn(async (key, value) => items.set(key, value));
export const deleteItemAsync = jest.fn(async (key) => items.delete(key));
