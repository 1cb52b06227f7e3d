import {publicRoute} from '../../http/route';
import {sendPage} from '../../pages/page';
import {contact} from './contact';
import {privacy} from './privacy';
import {terms} from './terms';

const PAGES = [
  {path: '/terms', title: 'Terms of Use', write: terms},
  {path: '/privacy', title: 'Privacy Policy', write: privacy},
  {path: '/contact', title: 'Contact us', write: contact},
];

export const routes = PAGES.map(({path, title, write}) =>
  publicRoute('get', path, async ({settings}, _request, response) =>
    sendPage(response, {title, body: write(settings)}),
  ),
);
