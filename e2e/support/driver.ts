import { randomUUID } from 'node:crypto';
import { expect, type Page } from '@playwright/test';
import type { ServedTown } from './town';

/** Uses the app as a courier does. Covered screens stay in the page, so only visible things count. */
export class Driver {
  email = `driver-${randomUUID().slice(0, 8)}@example.com`;

  constructor(
    readonly page: Page,
    readonly backend: ServedTown,
  ) {}

  button = (name: string | RegExp) => this.page.getByRole('button', { name, exact: true });
  field = (label: string) => this.page.getByLabel(label, { exact: true }).filter({ visible: true });
  text = (text: string | RegExp) => this.page.getByText(text).filter({ visible: true }).first();
  byId = (testId: string) => this.page.getByTestId(testId).filter({ visible: true });
  tap = (name: string | RegExp) => this.button(name).click();
  openTab = (name: string) => this.page.getByRole('tab', { name }).click();

  rows = () => this.byId('stop-row');
  row = (text: string) => this.rows().filter({ hasText: text });
  /** Of the rows that are drawn, which on a long route are the first few. */
  titles = () => this.rows().getByTestId('stop-title').allTextContents();
  /** Each drawn row's ETA, in minutes after midnight. */
  etas = async () => (await this.rows().getByTestId('stop-time').allTextContents()).map(minutesOf);

  async signIn(email = this.email) {
    this.email = email;
    if (!this.page.url().startsWith(this.backend.url)) await this.page.goto(this.backend.url);
    const earlier = this.backend.codesFor(email).length;
    await this.field('E-mail').fill(email);
    await this.tap('Send code');
    await expect.poll(() => this.backend.codesFor(email).length).toBeGreaterThan(earlier);
    await this.field('Code').fill(this.backend.codesFor(email).at(-1) ?? '');
    await this.tap('Verify');
    await expect(this.page.getByRole('heading', { name: 'Routes' })).toBeVisible();
  }

  /** Ends in the Route Editor. */
  async newRoute(name: string, start?: string) {
    await this.tap('New');
    await this.field('Route name').fill(name);
    await this.tap('Save');
    if (!start) return;
    await this.tap(/Set a start/);
    await this.pickAddress('Address', start);
    await expect(this.text(/^Start · /)).toBeVisible();
  }

  openRoute = (name: string) => this.byId('route-card').getByText(name).first().click();

  async pickAddress(fieldLabel: string, address: string) {
    await this.field(fieldLabel).fill(address);
    await this.byId('search-results').getByRole('button').first().click();
  }

  /** An address, or "lat, lon". */
  addStop = (address: string) => this.pickAddress('Add a stop', address);

  /** Until the search has ended and every ETA rests on roads. */
  async untilPlanned() {
    await expect(this.button('Optimize')).toHaveAttribute('aria-busy', 'false');
    await expect(this.page.getByText('estimated').filter({ visible: true })).toHaveCount(0);
  }

  /** From the Route Editor: sets fields of a stop by their labels, and saves. */
  async editStop(text: string, fields: Record<string, string>) {
    await this.row(text).click();
    for (const [label, value] of Object.entries(fields)) await this.field(label).fill(value);
    await this.tap('Save');
    await expect(this.button('Optimize')).toBeVisible();
  }

  /** From the Route Editor, whatever the time of day. */
  async startDriving() {
    await this.tap('Start');
    const offer = this.button('Move to today');
    await expect(offer.or(this.button('Navigate'))).toBeVisible();
    if (await offer.isVisible()) await offer.click();
  }
}

export function minutesOf(time: string): number {
  const [, hour, minute, half] = /(\d+):(\d+)\s(AM|PM)/.exec(time) ?? [];
  return ((Number(hour) % 12) + (half === 'PM' ? 12 : 0)) * 60 + Number(minute);
}
