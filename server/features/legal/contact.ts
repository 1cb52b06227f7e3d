import {template} from '../../pages/template';
import type {Settings} from '../../settings';

export const contact = template<Settings>(`
<h1>Contact us</h1>
<p>Kerbfind is run by <%= it.OPERATOR_NAME %>. Write to us with a question, a problem or an idea.</p>
<p>To tell us about a post, a comment or a conversation, choose Report from its ••• menu in the app.
If someone is in danger, call your local emergency number first.</p>
<a class="button" href="mailto:<%= it.CONTACT_EMAIL %>"><%= it.CONTACT_EMAIL %></a>
<h2>Credits</h2>
<p>Drawings are from Microsoft’s Fluent Emoji and icons from Ionicons, both under the MIT licence.
Addresses come from <a href="https://openaddresses.io">OpenAddresses</a> and its sources, and suburbs from
<a href="https://www.geonames.org">GeoNames</a> (CC BY 4.0).</p>
`);
