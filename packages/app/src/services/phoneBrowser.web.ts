function systemOf(agent: string): "android" | "ios" | undefined {
  if (agent.includes("Android")) return "android";
  return agent.includes("iPhone") ? "ios" : undefined;
}

export const phoneBrowser = systemOf(navigator.userAgent);
