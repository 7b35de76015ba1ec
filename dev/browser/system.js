// A page cannot open system settings or hold the screen on, so these say what a phone would do.
export const system = {
  openSettings: async () => console.info('[device] open settings'),
  shareText: async (message) => console.info(`[device] share: ${message}`),
  keepAwake: async (awake) => console.info(`[device] keep awake: ${awake}`),
  async applyTheme({ isDark, page }) {
    Object.assign(document.documentElement.style, {
      colorScheme: isDark ? 'dark' : 'light',
      background: page,
    });
  },
};
