.link {
  overflow-wrap: anywhere;
}
