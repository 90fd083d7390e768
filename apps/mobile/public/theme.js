// Runs before the first paint, so that dark mode starts without a white flash.
document.documentElement.dataset.theme = JSON.parse(
  localStorage.getItem("nhip.preferences.v1"),
)?.theme;
