/* What React Native's styles can't express. */

* {
  scrollbar-width: thin;
}

body {
  -webkit-font-smoothing: antialiased;
}

:focus-visible {
  outline: 2px solid var(--focus-ring);
}

/* A field shows its focus on the box around it. */
:is(input, textarea):focus-visible {
  outline: none;
}

input:autofill {
  background-clip: text;
  -webkit-text-fill-color: var(--text);
}
