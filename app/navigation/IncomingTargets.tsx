import {useEffect} from 'react';
import {pushTargetSchema} from '../../contract/push';
import {useServices} from '../services/useServices';
import {openTarget} from './targets';

// Both kerbfind://item/<id> and a share page's https://…/share/item/<id>.
const LINKED_POST = /\/(item|event)\/([\da-f-]{36})\b/i;

function openLink(url: string) {
  const [, type, id] = LINKED_POST.exec(url) ?? [];
  const target = pushTargetSchema.safeParse({type, id});
  if (target.success) {
    openTarget(target.data);
  }
}

/** Listens from launch, before anyone is signed in. */
export function IncomingTargets() {
  const {links, push} = useServices();
  useEffect(() => push.onOpen(openTarget), [push]);
  useEffect(() => links.onIncoming(openLink), [links]);
  return null;
}
