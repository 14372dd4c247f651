/* Phones give a switch its `thumbColor` whether it is on or off. The browser's turns teal when on. */
div:has(+ input[role='switch']) {
  background-color: white !important;
}
