import { artworks } from './artworks.js';
import {
	horizon,
	kilim,
	latticeRug,
	lawn,
	marble,
	planks,
	tiles,
	weave,
	wood,
} from './textures.js';

const matt = colour => ({ colour, roughness: 1 });
const glazed = (colour, roughness = 0.3) => ({ colour, roughness });
const metal = (colour, roughness) => ({ colour, roughness, metallic: 1 });
const cloth = hex => ({
	texture: weave(hex),
	repeatsEvery: 0.45,
	roughness: 1,
});
const textured = (texture, repeatsEvery = 1, roughness = 1) => ({
	texture,
	repeatsEvery,
	roughness,
});

/** A roughness of 1 has no sheen. `glow` is light seen, but not sampled. */
export const materials = {
	plaster: matt('#ebe8e2'),
	ceiling: { ...matt('#eef0f3'), glow: 0.07 },
	trim: glazed('#f1f0ec', 0.45),
	sagePaint: matt('#97a391'),
	clayPaint: matt('#c7a68f'),
	inkPaint: matt('#415563'),
	cabinet: glazed('#566b5e', 0.45),
	blackSteel: glazed('#262626', 0.45),
	blackGlass: glazed('#111214', 0.08),
	brass: metal('#dcb877', 0.28),
	steel: metal('#cfd0d2', 0.3),
	mirror: metal('#f2f5f4', 0),
	porcelain: glazed('#f2f1ed', 0.12),
	stoneware: glazed('#d8cdbb', 0.6),
	terracotta: matt('#b4704e'),
	leather: glazed('#9c5f35', 0.45),
	lemon: glazed('#e8bd35', 0.4),
	soil: matt('#33281f'),
	bark: matt('#66574a'),
	leaf: glazed('#3f6631', 0.4),
	paleLeaf: matt('#7c9255'),
	darkLeaf: matt('#48683a'),
	lampshade: { ...matt('#fff0d8'), glow: 0.45 },
	bulb: { ...matt('#ffedd0'), glow: 2.2 },
	voile: { ...matt('#f2eee6'), glow: 0.14 },
	paper: matt('#f1ece0'),
	navy: matt('#33475b'),
	ochre: matt('#c49a52'),
	oak: textured(wood('#c4a078'), 2, 0.5),
	walnut: textured(wood('#79553a'), 2, 0.42),
	floorboards: textured(planks('#c2a17c'), 4, 0.36),
	decking: textured(planks('#8f7c69'), 3),
	marble: textured(marble('#f3f1ed', '#98938c'), 3, 0.18),
	wallTiles: textured(tiles('#6f918b', '#d5d8d2', [5, 16], 0.2), 1.2, 0.15),
	floorTiles: textured(tiles('#cfc7ba', '#a39c91', [3, 3], 0.08), 1.8, 0.4),
	linen: cloth('#ddd5c7'),
	cotton: cloth('#efede8'),
	rust: cloth('#ad6240'),
	moss: cloth('#6b7658'),
	mustard: cloth('#c79c4d'),
	slate: cloth('#66788a'),
	jute: textured(weave('#bda783'), 0.6),
	woolRug: textured(latticeRug('#ece5d8', '#6b6259')),
	kilimRug: textured(
		kilim('#ab7660', '#d6c8b2', '#b98d74', '#78838c', '#c6ab88'),
	),
	lawn: textured(lawn(), 9),
	lake: { ...matt('#7fa5bb'), unlit: 1.15 },
	horizon: { ...textured(horizon()), unlit: 1.25 },
	...Object.fromEntries(
		Object.entries(artworks).map(([name, texture]) => [
			name,
			textured(texture),
		]),
	),
};
