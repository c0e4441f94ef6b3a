.scripted {
  display: none !important;
}
