@import './base.css';
@import './markers.css';
@import './map.css';
@import './sheet.css';
@import './flat.css';
