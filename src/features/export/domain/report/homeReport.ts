import { sumBy } from '@/shared/domain/decimal';
import type { HomeReader } from '@/shared/domain/homeReader';

import {
  renderDocumentSection,
  renderProfessionalSection,
  renderProjectSection,
  renderServiceSection,
} from './homeSections';
import { html, type Html } from './html';
import type { ReportContext } from './reportContext';
import {
  listReportProjects,
  listReportRooms,
  type ReportProject,
  type ReportRoom,
} from './reportData';
import { REPORT_STYLES } from './reportStyles';
import { renderRoomSection } from './roomSection';

function renderSummary(
  projects: readonly ReportProject[],
  rooms: readonly ReportRoom[],
  { t, format, today, hasPrices }: ReportContext,
): Html {
  const purchases = rooms.flatMap(room => room.purchases);
  const warranties = purchases.filter(
    ({ warrantyUntil }) => warrantyUntil && warrantyUntil >= today,
  );
  const total = sumBy(purchases, ({ price }) => price ?? 0);
  const renderFigure = (label: string, value: string): Html =>
    html`<div>
      <dt>${label}</dt>
      <dd>${value}</dd>
    </div>`;
  return html`<dl>
    ${[
      renderFigure(t('report.projects'), format.number(projects.length)),
      renderFigure(t('report.purchases'), format.number(purchases.length)),
      renderFigure(t('report.underWarranty'), format.number(warranties.length)),
      hasPrices && total > 0 && renderFigure(t('report.purchaseTotal'), format.money(total)),
    ]}
  </dl>`;
}

/** Returns one HTML document that runs no script and loads nothing. */
export function renderHomeReport(reader: HomeReader, context: ReportContext): string {
  const { t, format, today, homeName } = context;
  const projects = listReportProjects(reader);
  const rooms = listReportRooms(reader);
  const styleElement = { markup: `<style>${REPORT_STYLES}</style>` };

  return html`<!doctype html>
    <html lang="${t('report.language')}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; style-src 'unsafe-inline'"
        />
        <title>${t('report.documentTitle', { home: homeName })}</title>
        ${styleElement}
      </head>
      <body>
        <header>
          <p class="overline">${t('report.title')}</p>
          <h1>${homeName}</h1>
          <p>${t('report.asOf', { date: format.fullDate(today) })}</p>
        </header>
        <main>
          ${[
            renderSummary(projects, rooms, context),
            renderProjectSection(projects, context),
            rooms.map(room => renderRoomSection(room, context)),
            renderProfessionalSection(reader, context),
            renderServiceSection(reader, context),
            renderDocumentSection(reader, context),
          ]}
        </main>
        <footer>${t('report.footer')}</footer>
      </body>
    </html>`.markup;
}
