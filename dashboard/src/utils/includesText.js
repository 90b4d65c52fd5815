/** Returns whether `text` contains `searchText`, ignoring case and outer spaces. */
export function includesText(text, searchText) {
  return text.toLowerCase().includes(searchText.trim().toLowerCase());
}
