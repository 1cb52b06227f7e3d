.map-layer,
.map-layer.maplibregl-map {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  overflow: clip;
}

.still-map,
.map-circle,
div.map-marker,
.map-marker * {
  pointer-events: none !important;
}

.map-marker {
  position: absolute;
  top: 0;
  left: 0;
  z-index: 1;
  display: flex;
  flex-direction: column;
  padding: 0;
  border: 0;
  background: none;
  cursor: pointer;
}

.hidden-map.maplibregl-map {
  position: fixed;
  top: 0;
  visibility: hidden;
}
