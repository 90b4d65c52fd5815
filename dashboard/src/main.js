import {renderDashboard} from './renderDashboard';

renderDashboard({apiUrl: window.location.origin});
