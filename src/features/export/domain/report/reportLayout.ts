import { html, type Html, type HtmlContent } from './html';

export interface Column<Row> {
  title: string;
  isNumeric?: boolean;
  renderCell: (row: Row) => HtmlContent;
}

export function joinDetails(...details: (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}

export function renderName(name: string, ...detailLines: (string | null)[]): Html {
  const details = detailLines.map(line => line && html`<small>${line}</small>`);
  return html`<strong>${name}</strong>${details}`;
}

/** Omits the columns that are false or have no content, and the table when `rows` is empty. */
export function renderTable<Row>(
  rows: readonly Row[],
  columns: readonly (Column<Row> | false)[],
): HtmlContent {
  if (rows.length === 0) return null;
  const shownColumns = columns.filter(
    (column): column is Column<Row> => column && rows.some(row => column.renderCell(row)),
  );
  const getClass = (column: Column<Row>): string => (column.isNumeric ? 'numeric' : 'text');
  const headerCells = shownColumns.map(
    column => html`<th scope="col" class="${getClass(column)}">${column.title}</th>`,
  );
  const renderCells = (row: Row): Html[] =>
    shownColumns.map(
      column => html`<td class="${getClass(column)}">${column.renderCell(row)}</td>`,
    );
  return html`<div class="table" tabindex="0">
    <table>
      <thead>
        <tr>
          ${headerCells}
        </tr>
      </thead>
      <tbody>
        ${rows.map(
          row =>
            html`<tr>
              ${renderCells(row)}
            </tr>`,
        )}
      </tbody>
    </table>
  </div>`;
}

/** Omits the section when it has no `content`. */
export function renderSection(title: string, content: HtmlContent, caption?: string): HtmlContent {
  return (
    content &&
    html`<section>
      <h2>${title}${caption && html` <small>${caption}</small>`}</h2>
      ${content}
    </section>`
  );
}
