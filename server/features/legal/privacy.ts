import {template} from '../../pages/template';
import type {Settings} from '../../settings';

export const privacy = template<Settings>(`
<h1>Privacy Policy</h1>
<p>Kerbfind is run by <%= it.OPERATOR_NAME %>. It has no advertising and no analytics, and we sell nothing about you.</p>

<h2>What we store</h2>
<ul>
<li>Your display name, your photo if you add one, and the identifier that Apple or Google gives us. With Apple, we also keep a
token that lets us end the sign-in when you leave. We don’t store your email address.</li>
<li>Your items, events and requests with their places and photos, and your comments and messages.</li>
<li>Your reservations, reports, Gone reports and blocks, and which events you added to your calendar.</li>
<li>Your home location, alert area and saved filters, if you set them, and which alerts we sent you lately.</li>
<li>For each phone that you sign in on, when it was last used and its notification token.</li>
<li>For Pro, Apple’s record of the subscription. We never see your payment details.</li>
</ul>

<h2>Your location</h2>
<p>The app reads your location only while it is open, to show what is near you. We don’t keep where you searched from. If your
alerts follow your current location, we keep only the latest.</p>

<h2>What neighbours see</h2>
<ul>
<li>A kerb item or an event shows its exact place.</li>
<li>An item at your home, or a request, shows only its suburb and an area about 200 m across. If you share your address in a
conversation, that one person sees it until you withdraw it.</li>
<li>An anonymous post shows no name or photo, in its comments and conversations too. Our moderators can see who posted it.</li>
<li>We remove the position and all other metadata from every photo.</li>
<li>Anyone with a shared link can see that post’s photo, title and suburb, but not who posted it.</li>
</ul>
<p>Messages aren’t end-to-end encrypted. A moderator may read a conversation that was reported.</p>

<h2>Other companies</h2>
<p>Apple or Google confirms your sign-in. Apple delivers notifications, including their text, and bills for Pro. Your phone
fetches the map from Yandex or Apple, who can tell which area you are viewing.</p>

<h2>Deleting it</h2>
<p>A post or comment that you delete is no longer shown, but stays in our database. Delete account, in Profile, erases your
profile, posts, photos, shared addresses and settings. Your messages, and your comments on other people’s posts, stay for those
who received them, as “Deleted user”. Reports and subscription records stay, with nothing that names you. Backups keep older
copies until they are replaced.</p>

<p>For a copy of your data, a correction or a complaint, write to <a href="mailto:<%= it.CONTACT_EMAIL %>"><%= it.CONTACT_EMAIL %></a>.</p>
`);
