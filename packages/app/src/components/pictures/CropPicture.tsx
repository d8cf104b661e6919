import type { ComponentType } from "react";
import { Barley, FingerMillet, Maize, PearlMillet, Rice, Sorghum, Wheat } from "./crops/Cereals";
import { Castor, Mustard, Safflower, Sesame, Sunflower } from "./crops/Oilseeds";
import {
  Banana,
  Cassava,
  Citrus,
  Coconut,
  Cotton,
  Grapes,
  Mango,
  Sugarcane,
  Tea,
  Turmeric,
} from "./crops/PlantationCrops";
import {
  BlackGram,
  Chickpea,
  GreenGram,
  Groundnut,
  Lentil,
  Pea,
  PigeonPea,
  Soybean,
} from "./crops/Pulses";
import {
  Brinjal,
  Cabbage,
  Cauliflower,
  Chilli,
  Cucumber,
  Onion,
  Potato,
  Tomato,
  Watermelon,
} from "./crops/Vegetables";
import { palette } from "./palette";
import { Seedling } from "./Seedling";
import { PictureFrame } from "./shapes";

type Picture = [Drawing: ComponentType, backdrop: string];

export const PICTURES: Record<string, Picture> = {
  banana: [Banana, palette.backdropGreen],
  barley: [Barley, palette.backdropViolet],
  black_gram: [BlackGram, palette.backdropViolet],
  brinjal: [Brinjal, palette.backdropViolet],
  cabbage: [Cabbage, palette.backdropStraw],
  cassava: [Cassava, palette.backdropStraw],
  castor: [Castor, palette.backdropRose],
  cauliflower: [Cauliflower, palette.backdropGreen],
  chickpea: [Chickpea, palette.backdropGreen],
  chilli: [Chilli, palette.backdropRose],
  citrus: [Citrus, palette.backdropStraw],
  coconut: [Coconut, palette.backdropBlue],
  cotton: [Cotton, palette.backdropBlue],
  cucumber: [Cucumber, palette.backdropGreen],
  finger_millet: [FingerMillet, palette.backdropGreen],
  grapes: [Grapes, palette.backdropViolet],
  green_gram: [GreenGram, palette.backdropGreen],
  groundnut: [Groundnut, palette.backdropStraw],
  lentil: [Lentil, palette.backdropRose],
  maize: [Maize, palette.backdropGreen],
  mango: [Mango, palette.backdropGreen],
  mustard: [Mustard, palette.backdropBlue],
  onion: [Onion, palette.backdropViolet],
  pea: [Pea, palette.backdropGreen],
  pearl_millet: [PearlMillet, palette.backdropStraw],
  pigeon_pea: [PigeonPea, palette.backdropStraw],
  potato: [Potato, palette.backdropStraw],
  rice: [Rice, palette.backdropGreen],
  safflower: [Safflower, palette.backdropStraw],
  sesame: [Sesame, palette.backdropStraw],
  sorghum: [Sorghum, palette.backdropBlue],
  soybean: [Soybean, palette.backdropBlue],
  sugarcane: [Sugarcane, palette.backdropGreen],
  sunflower: [Sunflower, palette.backdropBlue],
  tea: [Tea, palette.backdropGreen],
  tomato: [Tomato, palette.backdropRose],
  turmeric: [Turmeric, palette.backdropStraw],
  watermelon: [Watermelon, palette.backdropRose],
  wheat: [Wheat, palette.backdropBlue],
};

/** For a crop that the server offers and this version of the app does not know. */
function UnknownCrop() {
  return <Seedling x={32} y={52} scale={1.8} />;
}

export function CropPicture({ code, size }: { code: string; size: number }) {
  const [Drawing, backdrop] = PICTURES[code] ?? [UnknownCrop, palette.backdropGreen];
  return (
    <PictureFrame size={size} backdrop={backdrop}>
      <Drawing />
    </PictureFrame>
  );
}
