import { html, type Html, type HtmlContent } from './html';
import type { ReportContext } from './reportContext';
import type { ReportProduct, ReportRoom } from './reportData';
import { joinDetails, renderName, renderSection, renderTable } from './reportLayout';

/** An SVG fill is printed even when the browser omits backgrounds. */
function renderPaint(paint: ReportProduct): Html {
  const swatch = /^#[0-9a-f]{6}$/i.exec(paint.paintSwatch ?? '')?.[0] ?? 'none';
  const finish = joinDetails(paint.paintSurface, paint.paintSheen);
  return html`<li>
    <svg aria-hidden="true"><rect width="100%" height="100%" fill="${swatch}" /></svg>
    <p>${renderName(paint.paintColor ?? paint.name, finish, paint.paintBrand, paint.paintCode)}</p>
  </li>`;
}

function renderProductName(product: ReportProduct, { t, format }: ReportContext): HtmlContent {
  const { name, quantity, unit, brand, modelNumber, serialNumber, recallStatus } = product;
  return [
    renderName(
      name,
      joinDetails(brand, modelNumber && t('report.model', { modelNumber })),
      serialNumber && t('report.serial', { serialNumber }),
      quantity && quantity !== 1 ? format.quantity({ quantity, unit: unit ?? '' }) : null,
    ),
    recallStatus !== 'none' && html`<em>${t(`report.recall.${recallStatus}`)}</em>`,
  ];
}

export function renderRoomSection(
  { room, paints, purchases }: ReportRoom,
  context: ReportContext,
): HtmlContent {
  const { t, format, today, hasPrices } = context;
  const paintList = html`<ul class="paints">
    ${paints.map(renderPaint)}
  </ul>`;
  const purchaseTable = renderTable(purchases, [
    { title: t('report.product'), renderCell: product => renderProductName(product, context) },
    {
      title: t('report.bought'),
      renderCell: ({ date, vendor }) =>
        date ? [format.fullDate(date), vendor && html`<small>${vendor}</small>`] : vendor,
    },
    {
      title: t('report.warranty'),
      renderCell: ({ warrantyUntil }) =>
        warrantyUntil &&
        t(warrantyUntil < today ? 'report.warrantyEnded' : 'report.warrantyUntil', {
          date: format.fullDate(warrantyUntil),
        }),
    },
    hasPrices && {
      title: t('report.price'),
      isNumeric: true,
      renderCell: ({ price }) => price !== null && format.money(price),
    },
  ]);
  const size =
    room?.lengthFt && room.widthFt
      ? joinDetails(
          `${format.length(room.lengthFt)} × ${format.length(room.widthFt)}`,
          format.area(room.lengthFt * room.widthFt),
        )
      : undefined;

  return renderSection(
    room?.name ?? t('report.wholeHome'),
    [paints.length > 0 && paintList, purchaseTable],
    size,
  );
}
