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

/* Scrolling to a field brings its label and its error along. */
:is(input, textarea) {
  scroll-margin-block: 48px;
}

input:autofill {
  background-clip: text;
  -webkit-text-fill-color: var(--text);
}
