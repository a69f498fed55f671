body {
  background: #1f2937;
}
#root {
  max-width: 440px;
  margin: 0 auto;
  overflow: hidden;
  background: #fff;
}
/* A phone marks the focused field with its caret and keyboard. */
input:focus,
textarea:focus {
  outline: none;
}
div.preview-map {
  position: absolute;
  inset: 0;
  background: #f3f4f6;
  font: inherit;
}
div.preview-map.has-basemap {
  background: #c6e0f2;
}
.preview-marker {
  display: flex;
  width: max-content;
  translate: -50% -50%;
}
.preview-town {
  padding-top: 36px;
  color: #57534e;
  font:
    11px Figtree-Regular,
    sans-serif;
}
.preview-map .leaflet-popup-content {
  margin: 10px 6px 10px 12px;
  cursor: pointer;
}
