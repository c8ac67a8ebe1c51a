.calendar {
  container-type: inline-size;
}
.days,
.weekdays {
  display: grid;
  grid-template-columns: repeat(7, minmax(0, 1fr));
  gap: var(--spacing-xs);
}
.weekdays {
  margin-bottom: var(--spacing-xs);
  text-align: center;
}
.days {
  padding: 0;
  list-style: none;
}
.day {
  display: flex;
  flex-direction: column;
  gap: var(--spacing-xs);
  min-height: 108px;
  padding: var(--spacing-xs);
  background: var(--color-card);
  border: 1px solid var(--color-border);
  border-radius: var(--radius-input);
}
.day:first-child {
  grid-column-start: var(--first-column);
}
.day[aria-current] {
  border-color: var(--color-accent);
}
.date {
  display: flex;
  align-items: center;
  gap: var(--spacing-xs);
  padding: var(--spacing-xxs) var(--spacing-xs);
  border-radius: var(--radius-badge);
}
.date svg {
  margin-left: auto;
  color: var(--color-accent);
  opacity: 0;
}
.day:hover .date svg,
.date:focus-visible svg {
  opacity: 1;
}
.weekday {
  display: none;
}
.duty {
  display: flex;
  flex-direction: column;
  padding: var(--spacing-xs) 6px;
  background: color-mix(in srgb, currentColor 11%, transparent);
  border-left: 3px solid;
  border-radius: var(--radius-badge);
}
.duty:hover {
  background: color-mix(in srgb, currentColor 20%, transparent);
}
.name {
  font: 700 var(--size-caption) / 1.4 var(--font-mono);
  color: var(--color-text);
}

@container (width < 720px) {
  .weekdays {
    display: none;
  }
  .days {
    display: flex;
    flex-direction: column;
  }
  .day {
    flex-flow: row wrap;
    align-items: center;
    min-height: 44px;
  }
  .date {
    width: 84px;
    min-height: 36px;
  }
  .weekday {
    display: inline;
  }
  .duty {
    flex: 1 1 60%;
  }
}
