.map {
  position: absolute;
  width: 100%;
  height: 100%;
  border-radius: inherit;
  color-scheme: light dark;
}

.map-ground {
  fill: light-dark(#e6ecf3, #1d2b42);
}

.map-park {
  fill: light-dark(#d3e9d7, #1c3d33);
}

.map-street {
  fill: none;
  stroke: light-dark(#fff, #364a68);
}

.map-area {
  fill: light-dark(#1b5fb822, #9cc4ff22);
  stroke: light-dark(#1b5fb866, #9cc4ff88);
}
