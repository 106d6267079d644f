import type { BatchStage } from '../batches/schema';
import type { Allergen, SiteZone, StorageType } from '../common';

export interface LabelContent {
  itemName: string;
  allergens: readonly Allergen[];
  preparedAt: number;
  expiresAt: number;
  initials: string;
  labelCode: string;
  storage: StorageType;
  source: 'prep' | 'delivery';
  stage: BatchStage | null;
  zone: SiteZone;
}

export interface LabelFormat {
  labelWidthMm: number;
  labelHeightMm: number;
  dpi: 203 | 300;
}

/** A rectangle in printer dots, from the label's top left corner. */
export interface LabelBox {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface LabelTextElement {
  kind: 'text';
  role: 'name' | 'useBy' | 'stage' | 'detail' | 'code' | 'caption' | 'allergens';
  /** Encloses all of the element's ink. The `inverted` style fills it with black. */
  box: LabelBox;
  text: string;
  /** The top left corner of an unaccented capital at the start of the text. */
  origin: { x: number; y: number };
  fontHeight: number;
  /** Less than `fontHeight` when the text is condensed. */
  fontWidth: number;
  style: 'regular' | 'bold' | 'inverted';
}

export interface LabelQrElement {
  kind: 'qr';
  box: LabelBox;
  value: string;
  moduleSize: number;
}

export type LabelElement = LabelTextElement | LabelQrElement | { kind: 'rule'; box: LabelBox };

/** All lengths are printer dots. */
export interface LabelLayout {
  fits: true;
  width: number;
  height: number;
  dotsPerMm: number;
  elements: LabelElement[];
}

export interface LabelRefusal {
  fits: false;
  /** Shown to the user. */
  message: string;
}

export type LabelLayoutResult = LabelLayout | LabelRefusal;
