import type { SensorKind } from '@cricket/shared/sensor';

type KindOnSale = Exclude<SensorKind, 'reference'>;

interface BuyingGuide {
    model: string;
    verdict: string;
    price: string;
    body: string;
    limits: string;
}

/** In the order that they are recommended. The README repeats these. */
export const BUYING_GUIDES: Record<KindOnSale, BuyingGuide> = {
    witmotion: {
        model: 'WitMotion WT9011DCL',
        verdict: 'The one to buy. The WT901BLECL and BWT901BLE5.0 speak the same way.',
        price: 'About €50',
        body: '9 g, about 12 hours a charge',
        limits: 'It cannot tell when a reading is lost, so keep the phone close. The WT901SDCL, WTVB01 and BWT901CL look alike and will not work.',
    },
    polar: {
        model: 'Polar Verity Sense',
        verdict: 'Worth using if you already have one.',
        price: 'About $100',
        body: 'About 20 hours for heart rate',
        limits: 'The live chart trails your arm a little. It gives no heart rate here, and none elsewhere until it is switched off and on. Take it off its charger first.',
    },
    movesense: {
        model: 'Movesense',
        verdict: 'For a club that has them already.',
        price: 'Ask the maker',
        body: '9 g, on a coin cell',
        limits: 'It needs firmware 2.3 or later. A hard shot passes its 8 g, which can blur the plane but not the speed. It may switch itself off when it is not on skin.',
    },
};

export const KINDS_ON_SALE = Object.keys(BUYING_GUIDES) as KindOnSale[];
