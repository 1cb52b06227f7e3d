import {LIMITS} from '../../../contract/limits';
import {template} from '../../pages/template';
import type {Settings} from '../../settings';

export const terms = template<Settings>(`
<h1>Terms of Use</h1>
<p>Kerbfind is run by <%= it.OPERATOR_NAME %>. It helps neighbours pass things on for free. By using it, you agree to these terms.</p>

<h2>Giving and collecting</h2>
<ul>
<li>Items are free. Post only what is yours to give, and describe it truthfully.</li>
<li>Follow your council’s rules for the kerb, and bring in what nobody takes.</li>
<li>Free food is garden produce or sealed pantry food only.</li>
<li>We don’t inspect items or vet people. Check a thing before you use it, and take care when you meet someone.</li>
<li>Use an address that was shared with you for that pickup only.</li>
</ul>

<h2>What isn’t allowed</h2>
<p>We don’t tolerate abusive behaviour or objectionable content. Don’t post anything illegal, dangerous, recalled, hateful or
sexual, anyone else’s private details, or advertising. You can post up to ${LIMITS.postsPerDay} times in 24 hours.</p>
<p>Anyone can report or block you. A moderator reads reports, and may hide content or suspend an account.</p>

<h2>Your content</h2>
<p>Your words and photos stay yours. You allow us to store and show them to run Kerbfind, including on the public page that a
shared link opens.</p>

<h2>Kerbfind Pro</h2>
<p>Pro is a monthly or yearly subscription, billed by Apple at the price shown before you buy. It renews unless you cancel at
least 24 hours before the period ends. Cancel it, or ask for a refund, in the App Store. Deleting your account doesn’t cancel it.
One subscription serves one Kerbfind account at a time.</p>

<h2>Our responsibility</h2>
<p>Kerbfind comes as it is, and may sometimes be unavailable. As far as the law allows, we aren’t liable for items, events or
what other people do. Nothing here limits your rights under consumer law.</p>

<p>You can leave at any time with Delete account in Profile. Questions? <a href="contact">Contact us</a>.</p>
`);
