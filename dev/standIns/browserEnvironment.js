export const networkMonitor = {
  subscribe(listener) {
    const controller = new AbortController();
    const notifyListener = () => listener(navigator.onLine);
    window.addEventListener('online', notifyListener, { signal: controller.signal });
    window.addEventListener('offline', notifyListener, { signal: controller.signal });
    notifyListener();
    return () => controller.abort();
  },
};

export const localeProvider = {
  getLocale() {
    const { locale, hour12 } = new Intl.DateTimeFormat([], { hour: 'numeric' }).resolvedOptions();
    const usesUsUnits = new Intl.Locale(locale).region === 'US';
    return {
      languageTags: [...navigator.languages],
      formatLocale: locale,
      uses24HourClock: !hour12,
      tempUnit: usesUsUnits ? 'F' : 'C',
      windUnit: usesUsUnits ? 'mph' : 'kmh',
    };
  },
};

export const nativeAppearance = {
  setAppearance(appearance) {
    document.documentElement.style.colorScheme =
      appearance === 'system' ? 'light dark' : appearance;
  },
};
