/* On a phone, an input has no focus ring and a multiline input grows with its text. */
input,
textarea {
  outline: none;
}

textarea {
  field-sizing: content;
}
