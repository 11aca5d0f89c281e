.flat {
	position: absolute;
	inset: 0;
	padding: 76px 0;
	overflow-y: auto;
	background: #f5f5f5;
	cursor: auto;
}

.flat img {
	display: block;
	width: 100%;
	max-height: 70%;
	object-fit: contain;
}

.flat > div,
.flat p {
	display: flex;
	flex-wrap: wrap;
	gap: 8px;
	margin: 12px;
}

.flat .marker {
	position: static;
	width: auto;
	padding-left: 10px;
}

.flat .caption {
	position: static;
	color: inherit;
	background: none;
}
