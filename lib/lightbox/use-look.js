import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {NO_AIDS} from '../picture';
import {changePreferences} from './preferences';

/** How pictures are shown. The aids last until the lightbox closes. */
export function useLook() {
  const dispatch = useDispatch();
  const {surround, backing} = useSelector(({lightbox}) => lightbox);
  const [aids, setAids] = useState(NO_AIDS);
  const [comparing, setComparing] = useState(false);
  return {
    aids,
    changeAids: (changes) => setAids((old) => ({...old, ...changes})),
    toggleAid: (name) => setAids((old) => ({...old, [name]: !old[name]})),
    comparing,
    setComparing,
    shownAids: comparing ? NO_AIDS : aids,
    surround,
    backing,
    changePreferences: (changes) => dispatch(changePreferences(changes)),
  };
}
