/* Covered screens keep their size, as on a phone. At size zero a long list would draw every row. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
