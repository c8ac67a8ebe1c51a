.avatar {
  composes: tint from '../ui/tint.module.css';
  position: relative;
  display: grid;
  flex-shrink: 0;
  place-items: center;
  overflow: hidden;
  border-radius: 50%;
  font-family: var(--font-code);
}
.photo {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  object-fit: cover;
}
.body {
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
.excerpt {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}
.mention {
  color: var(--color-accent);
  text-decoration: underline;
  text-underline-offset: 3px;
}
.author:hover {
  text-decoration: underline;
}
.cover {
  position: relative;
  height: 150px;
  padding: var(--spacing-lg);
  background: var(--hero-gradient);
  text-align: right;
}
.identity {
  margin-top: -48px;
  padding: 0 var(--spacing-lg) var(--spacing-lg);
}
.avatarRing {
  position: relative;
  padding: 4px;
  border-radius: 50%;
  background: var(--color-card);
}
.option {
  padding: var(--spacing-sm) var(--spacing-md);
  cursor: pointer;
}
.option:hover,
.option[aria-selected='true'] {
  background: var(--color-separator);
}
.map {
  position: relative;
}
.mapSurface {
  display: block;
  width: 100%;
  height: 340px;
  outline-offset: -3px;
  font: 700 12px var(--font-mono);
  text-anchor: middle;
}
.mapSurface[tabindex] {
  cursor: crosshair;
}
.zoom {
  position: absolute;
  right: var(--spacing-sm);
  bottom: var(--spacing-sm);
}
