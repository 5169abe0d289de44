import { useState } from 'react';

import { useAppSelector } from '../../../app/core/hooks';
import type { Document } from '../../../app/documents/records';
import { PACK_PARTS, type PackPart } from '../../../app/exports/exportRequest';
import { packOffersOf, type PartOffer } from '../../../app/exports/packOffers';
import { selectFullText } from '../../../app/text/fullText';
import { useTextHash } from '../../../app/text/useTextHash';

export type PackParts = {
  offers: Record<PackPart, PartOffer>;
  ticked: PackPart[];
  onTick: (part: PackPart, isTicked: boolean) => void;
};

/** A part that is ready starts out ticked. After that, the user's choice holds. */
export function usePackParts(document: Document): PackParts {
  const [choices, setChoices] = useState<Partial<Record<PackPart, boolean>>>({});
  const { text } = useAppSelector((state) => selectFullText(state, document.id));
  const offers = packOffersOf(document, useTextHash(text));
  const present = PACK_PARTS.filter((part) => offers[part].state !== 'missing');

  return {
    offers,
    ticked: present.filter((part) => choices[part] ?? offers[part].state === 'ready'),
    onTick: (part, isTicked) => setChoices((earlier) => ({ ...earlier, [part]: isTicked })),
  };
}
