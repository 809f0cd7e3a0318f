/* The layout of each page. */

.masthead {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 32px;
  padding: 8px var(--gutter);
  border-radius: 0 0 20px 20px;
  background: linear-gradient(100deg, var(--accent), #4563d2);
  color: var(--surface);
}
.masthead :is(a, nav, form) {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: var(--target);
  color: inherit;
  text-decoration: none;
}
.masthead :focus-visible {
  outline-color: var(--surface);
}
.masthead nav a {
  padding: 0 16px;
  border-radius: 12px;
  font-weight: 600;
}
.masthead nav a:is([aria-current], :hover) {
  background: #0c1b3340;
}
.masthead form {
  gap: 16px;
  margin-left: auto;
}
.brand {
  font-size: 1.125rem;
  font-weight: 600;
}
.brand img {
  border-radius: 8px;
  box-shadow: 0 0 0 1px #fff6;
}
.desk {
  padding: 24px var(--gutter) 48px;
}

.entrance {
  display: grid;
  justify-items: center;
  gap: 8px;
  width: min(420px, 100% - 32px);
  margin: 10vh auto;
  padding: 32px 24px 16px;
}
.entrance h1 {
  margin-bottom: 12px;
  font-size: 1.375rem;
  text-align: center;
}
.entrance > :is(form, .notice) {
  width: 100%;
}

.with-filter {
  display: grid;
  grid-template-columns: 260px minmax(0, 1fr);
  align-items: start;
  gap: 16px 24px;
}
.nurseries a {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  min-height: var(--target);
  padding: 6px 16px;
  border-radius: 12px;
  color: inherit;
  text-decoration: none;
  outline-offset: -2px;
}
.nurseries a:is([aria-current], :hover) {
  background: var(--surface);
  color: var(--accent);
}
.nurseries [aria-current],
.count {
  font-weight: 600;
}
.count {
  flex: none;
}
.empty {
  padding: 64px 24px;
  text-align: center;
}
.empty h2 {
  font-size: 1.125rem;
}

.rows {
  padding: 0;
  overflow: hidden;
}
.rows li + li {
  border-top: var(--line);
}
.rows li > * {
  display: flex;
  align-items: center;
  gap: 16px;
  padding: 12px 16px;
  border-left: 3px solid var(--pending);
  color: inherit;
  text-decoration: none;
  outline-offset: -2px;
  cursor: pointer;
}
.rows li > :hover {
  background: var(--tint);
}
.rows input {
  flex: none;
  width: 24px;
  height: 24px;
  accent-color: var(--accent);
  scroll-margin-bottom: 160px;
}
.row {
  display: grid;
  flex: 1;
  grid-template-columns: auto minmax(0, 3fr) minmax(0, 2fr) 8rem;
  align-items: center;
  gap: 4px 16px;
}
.thumb {
  width: 64px;
  aspect-ratio: 1;
  border-radius: 8px;
  object-fit: cover;
}
.lines {
  display: grid;
  gap: 2px;
}
.figures {
  justify-items: end;
  font-variant-numeric: tabular-nums;
  text-align: right;
}
.price {
  color: var(--accent);
}
.sticky-foot {
  position: sticky;
  bottom: 8px;
  box-shadow: 0 2px 16px #0c1b3326;
}

.subtitle {
  color: var(--muted);
  font-size: 1.125rem;
}
.review {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 420px;
  align-items: start;
  gap: 16px 24px;
}
.gallery {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 12px;
}
.gallery li {
  position: relative;
}
.gallery li:first-child {
  grid-column: 1 / -1;
}
.gallery img {
  display: block;
  width: 100%;
  height: auto;
  max-height: 75vh;
  border: var(--line);
  border-radius: 12px;
  background: var(--surface);
  object-fit: contain;
}
.gallery .chip {
  position: absolute;
  top: 12px;
  left: 12px;
}
.facts div {
  display: flex;
  justify-content: space-between;
  gap: 24px;
  padding: 7px 0;
}
.facts div + div,
.changes tbody tr {
  border-top: var(--line);
}
.facts dt,
.changes th,
.was {
  flex: none;
  color: var(--muted);
  font-weight: 400;
}
.facts dd,
.now {
  font-weight: 600;
}
.facts dd,
.changes td,
.typed {
  white-space: pre-line;
}
.changes {
  border-left: 3px solid var(--pending);
}
.changes table {
  width: 100%;
  border-collapse: collapse;
  table-layout: fixed;
  font-size: 0.8125rem;
}
.changes :is(th, td) {
  padding: 7px 8px 7px 0;
  text-align: left;
  vertical-align: top;
}
.changes th:first-child {
  width: 28%;
}
.changes .thumb {
  width: 40px;
  margin-right: 4px;
}

/* Beside the photos the decision comes first, so its buttons stay put from listing to listing. */
@media (width >= 900px) {
  .review form {
    order: -1;
  }
}

@media (width < 900px) {
  .masthead nav {
    order: 1;
    width: 100%;
  }
  .masthead form span {
    display: none;
  }
  .with-filter,
  .review,
  .gallery {
    grid-template-columns: minmax(0, 1fr);
  }
  .nurseries {
    display: flex;
    overflow-x: auto;
    white-space: nowrap;
  }
}

@media (width < 600px) {
  .heading > * {
    flex: auto;
  }
  .rows li > * {
    gap: 12px;
    padding: 12px;
  }
  .row {
    grid-template-columns: auto minmax(0, 1fr);
    align-items: start;
    gap: 4px 12px;
  }
  .row .thumb {
    grid-row: span 3;
  }
  .source,
  .figures {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 2px 8px;
  }
  .source {
    font-size: 0.8125rem;
  }
}
