// Runs before the first paint. The content policy allows no inline script.
document.documentElement.dataset.theme = localStorage.getItem("kithline.theme") ?? "system";
