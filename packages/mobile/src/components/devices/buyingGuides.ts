import type { SensorKind } from '@cricket/shared/sensor';

type KindOnSale = Exclude<SensorKind, 'reference'>;

interface BuyingGuide {
    model: string;
    verdict: string;
    price: string;
    battery: string;
    limits: string;
}

/** In the order that they are recommended. The README repeats these. */
export const BUYING_GUIDES: Record<KindOnSale, BuyingGuide> = {
    witmotion: {
        model: 'WitMotion WT9011DCL',
        verdict: 'The one to buy, and it weighs 9 g. The WT901BLECL and BWT901BLE5.0 speak the same way.',
        price: 'About €50',
        battery: 'About 12 hours',
        limits: 'It cannot tell when a reading is lost, so keep the phone close. The WT901SDCL, WTVB01 and BWT901CL have similar names and will not work.',
    },
    polar: {
        model: 'Polar Verity Sense',
        verdict: 'Worth using if you already have one.',
        price: 'About $100',
        battery: 'About 20 hours for heart rate',
        limits: 'The live chart trails your arm a little. It gives no heart rate here, and none elsewhere until it is switched off and on. Take it off its charger first.',
    },
    movesense: {
        model: 'Movesense',
        verdict: 'For a club that has them already.',
        price: 'Ask the maker',
        battery: 'A CR2025 coin cell',
        limits: 'It needs firmware 2.3 or later. A hard shot passes its 8 g, which can blur the plane but not the speed. It may switch itself off when it is not on skin.',
    },
};

export const KINDS_ON_SALE = Object.keys(BUYING_GUIDES) as KindOnSale[];
