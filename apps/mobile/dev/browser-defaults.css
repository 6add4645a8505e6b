/* On a phone, inputs and modals have no focus ring, and a multiline input grows with its text. */
input,
textarea,
[aria-modal],
[tabindex="-1"] {
  outline: none;
}

textarea {
  field-sizing: content;
}
