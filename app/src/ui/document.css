/* Browser styles that React Native's style objects cannot express. use-system-theme.web.ts sets the variables. */

body {
  background: var(--background);
  -webkit-font-smoothing: antialiased;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

/* A list's container clips a ring outside it. */
[role='region']:focus-visible {
  outline-offset: -2px;
}

/* focus-recovery.web.ts sets this attribute on an element that is not a control. */
[data-focus-placeholder] {
  outline: none;
}

input:not([type='range']):focus-within,
textarea:focus {
  outline: 2px solid var(--primary);
  outline-offset: -1px;
}

input[aria-invalid='true']:focus-within,
textarea[aria-invalid='true']:focus {
  outline-color: var(--negative);
}

textarea {
  field-sizing: content;
}

input[type='date'],
input[type='time'] {
  box-sizing: border-box;
  width: 100%;
  min-width: 0;
  height: 48px;
  padding: 0 14px;
  border: 1px solid;
  border-radius: 12px;
  appearance: none;
}

input[type='range'] {
  flex: 1 1 auto;
  min-width: 0;
  height: 44px;
  margin: 0;
  border-radius: 12px;
  appearance: none;
  cursor: pointer;
  background:
    linear-gradient(currentColor 0 0) left / calc(11px + (100% - 22px) * var(--fraction)) 4px no-repeat,
    linear-gradient(var(--control) 0 0) left / 100% 1px no-repeat;
}

input[type='range']::-webkit-slider-thumb {
  width: 22px;
  height: 22px;
  border: 2px solid currentColor;
  border-radius: 50%;
  background: var(--surface);
  appearance: none;
}

input[type='range']::-moz-range-thumb {
  width: 18px;
  height: 18px;
  border: 2px solid currentColor;
  border-radius: 50%;
  background: var(--surface);
}
