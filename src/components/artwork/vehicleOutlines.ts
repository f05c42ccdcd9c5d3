import type { BodyType } from '../../api/vehicles/vehicleSchema';

// In every outline the origin is on the ground below the vehicle's centre, and y points down.

interface Outline {
  body: string;
  /** Windows, lamps and handles. */
  cutouts: string;
  /** Door and panel gaps. */
  seams: string;
  roofY: number;
}

export interface SideOutline extends Outline {
  rearAxleX: number;
  frontAxleX: number;
  roofLoadX: number;
  roofLoadWidth: number;
}

/** The vehicle faces right. */
export const SIDE_OUTLINES: Record<BodyType, SideOutline> = {
  suv: {
    body:
      'M-96-24V-62L-91-92Q-90-98-84-98H20Q26-98 29-93L44-66L94-61Q103-60 104-52L105-39H109V-28' +
      'L105-24H91L80-49H44L33-24H-29L-40-49H-76L-87-24Z' +
      'M-107-76h6q2 0 2 2v32q0 2-2 2h-6q-3 0-3-3v-30q0-3 3-3Z',
    cutouts:
      'M-84-91H-54V-68H-88ZM-49-91H-16V-68H-49ZM-11-91H22L35-68H-11Z' +
      'M95-55H105V-48H95ZM-7-61h10v3h-10ZM-45-61h10v3h-10Z',
    seams: 'M-13.5-66V-30M-26-30H31',
    roofY: -98,
    rearAxleX: -58,
    frontAxleX: 62,
    roofLoadX: -78,
    roofLoadWidth: 92,
  },
  pickup: {
    body:
      'M-113-28V-65H-42L-39-92Q-38-97-33-97H26Q32-97 36-92L54-66L102-62Q111-61 112-53V-39H115' +
      'V-28L111-24H99L88-49H52L41-24H-33L-44-49H-80L-91-24H-107Z',
    cutouts:
      'M-32-90H-4V-68H-34ZM1-90H28L43-68H1Z' +
      'M102-56H113V-49H102ZM-114-60h6v13h-6ZM5-61h10v3h-10ZM-30-61h10v3h-10Z',
    seams: 'M-1.5-66V-30M-42-65V-50M-30-30H39',
    roofY: -97,
    rearAxleX: -62,
    frontAxleX: 70,
    roofLoadX: -40,
    roofLoadWidth: 68,
  },
  highRoofVan: {
    body:
      'M-108-24V-112Q-108-122-98-122H30Q44-122 52-110L80-70L104-61Q111-58 112-51V-28L108-24H99' +
      'L88-49H52L41-24H-31L-42-49H-78L-89-24Z',
    cutouts:
      'M-30-99H16V-73H-30ZM26-99H50L69-70L26-73Z' +
      'M99-56L113-52V-47H99ZM-109-66h6v18h-6ZM28-64h10v3h-10ZM5-64h10v3h-10Z',
    seams: 'M21-106V-30M-36-106V-48M-28-30H39M-98-70H-42',
    roofY: -122,
    rearAxleX: -60,
    frontAxleX: 70,
    roofLoadX: -92,
    roofLoadWidth: 116,
  },
};

export interface RearOutline extends Outline {
  hasSpareWheel: boolean;
}

export const REAR_OUTLINES: Record<BodyType, RearOutline> = {
  suv: {
    body: 'M-49-39V-69L-42-101Q-41-107-35-107H35Q41-107 42-101L49-69V-39Z',
    cutouts: 'M-34-99H34L39-75H-39ZM-44-63h8v16h-8ZM36-63h8v16h-8Z',
    seams: '',
    roofY: -107,
    hasSpareWheel: true,
  },
  pickup: {
    body: 'M-50-39V-73H-45L-39-100Q-38-105-33-105H33Q38-105 39-100L45-73H50V-39Z',
    cutouts: 'M-32-98H32L36-79H-36ZM-47-67h7v19h-7ZM40-67h7v19h-7ZM-9-66h18v4h-18Z',
    seams: 'M-45-73H45M-36-73V-39M36-73V-39M-26-51H26',
    roofY: -105,
    hasSpareWheel: false,
  },
  highRoofVan: {
    body: 'M-49-39V-80L-44-122Q-43-132-33-132H33Q43-132 44-122L49-80V-39Z',
    cutouts: 'M-34-112H-5V-84H-37ZM5-112H34L37-84H5ZM-46-70h6v23h-6ZM40-70h6v23h-6ZM6-70h11v4h-11Z',
    seams: 'M0-124V-39',
    roofY: -132,
    hasSpareWheel: false,
  },
};
