import type {Page} from '../../pages/page';
import {template} from '../../pages/template';
import type {PublicPost} from './views';

const postBody = template<PublicPost>(`
<% if (it.photo) { %>
<img class="cover" src="<%= it.photo.url %>" width="<%= it.photo.width %>" height="<%= it.photo.height %>" alt="">
<% } %>
<span class="tag"><%= it.tag %></span>
<h1 dir="auto"><%= it.title %></h1>
<% if (it.when) { %>
<p class="muted"><%= it.when %></p>
<% } %>
<p class="muted"><%= it.suburb %></p>
<a class="button" href="<%= it.appLink %>">Open in Kerbfind</a>`);

export function postPage(post: PublicPost, origin: string): Page {
  return {
    title: post.title,
    body: postBody(post),
    preview: {
      description: [post.tag, post.when, post.suburb]
        .filter(Boolean)
        .join(' · '),
      imageUrl: post.photo && origin + post.photo.url,
    },
    noindex: true,
  };
}

export const UNAVAILABLE_PAGE: Page = {
  title: 'No longer available',
  body: '<h1>No longer available</h1><p class="muted">This post has been removed, or the link is incomplete.</p>',
  noindex: true,
};
