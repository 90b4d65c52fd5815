/* Paper is black on white in every theme. */
.card {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 2px;
  padding: 20px;
  border-radius: var(--radius-card);
  background: white;
  color: black;
  overflow-wrap: anywhere;
  text-align: center;
}

.name {
  font-size: 1.25rem;
  line-height: 1.3;
}

.card > svg {
  flex: none;
}

.card > small {
  margin-top: 10px;
  font-size: 0.6875rem;
}

.sheets {
  display: none;
}

@page {
  size: A4;
  margin: 10mm;
}

@media print {
  :root:has(.sheets),
  body:has(> .sheets) {
    background: white;
    color-scheme: light;
  }

  body:has(> .sheets) > :not(.sheets) {
    display: none;
  }

  .sheets {
    display: grid;
    grid-template-columns: 1fr 1fr;
  }

  .card {
    height: 136mm;
    border: 1px dashed gray;
    border-radius: 0;
    break-inside: avoid;
  }
}
