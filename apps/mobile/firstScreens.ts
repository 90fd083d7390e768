// A phone's bundle is not split. See the web sibling.
export {};
