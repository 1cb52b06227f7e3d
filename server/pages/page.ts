import type {Response} from 'express';
import {LOGO, STYLES} from './look';
import {template} from './template';

export interface Page {
  title: string;
  /** HTML from a `template`. */
  body: string;
  /** What a chat app shows for a link to the page. */
  preview?: {description: string; imageUrl?: string};
  noindex?: boolean;
}

const frame = template<Page>(`<!doctype html>
<html lang="en-AU">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title><%= it.title %> · Kerbfind</title>
<link rel="icon" href="data:,">
<% if (it.noindex) { %>
<meta name="robots" content="noindex">
<% } %>
<% if (it.preview) { %>
<meta property="og:site_name" content="Kerbfind">
<meta property="og:title" content="<%= it.title %>">
<meta property="og:description" content="<%= it.preview.description %>">
<% } %>
<% if (it.preview?.imageUrl) { %>
<meta property="og:image" content="<%= it.preview.imageUrl %>">
<% } %>
<style>${STYLES}</style>
</head>
<body>
<header>${LOGO}Kerbfind</header>
<main><%~ it.body %></main>
<footer>Good things, free, just around the corner.<strong>Keep them out of landfill.</strong></footer>
</body>
</html>`);

export function sendPage(response: Response, page: Page): void {
  if (page.noindex) {
    response.set('X-Robots-Tag', 'noindex');
  }
  response.set('Cache-Control', 'no-store').type('html').send(frame(page));
}
