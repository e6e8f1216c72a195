/* global window, document */

// Runs before the first paint, so that a theme which differs from the system's doesn't flash.
{
  const { preferences = '{}' } = JSON.parse(
    window.localStorage.getItem('persist:lorefinch') ?? '{}',
  );
  const { theme } = JSON.parse(preferences);
  if (theme === 'light' || theme === 'dark') document.documentElement.style.colorScheme = theme;
}
