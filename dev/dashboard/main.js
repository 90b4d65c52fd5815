import {renderDashboard} from '../../dashboard/src/renderDashboard';
import {apiUrl} from './addresses';
import {SignInShortcuts} from './SignInShortcuts';

renderDashboard({apiUrl, SignInFooter: SignInShortcuts});
