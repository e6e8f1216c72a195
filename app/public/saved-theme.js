/* global window, document */

// Runs before the first paint, so that a theme which differs from the system's doesn't flash.
{
  const { preferences = '{}' } = JSON.parse(
    window.localStorage.getItem('persist:lorefinch') ?? '{}',
  );
  const { theme } = JSON.parse(preferences);
  const page = document.documentElement;
  if (theme === 'light' || theme === 'dark') page.style.colorScheme = theme;
  const { backgroundColor } = window.getComputedStyle(page);
  document.querySelector('meta[name="theme-color"]').content = backgroundColor;
}
