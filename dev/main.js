import '@fontsource-variable/inter';

import { createRoot } from 'react-dom/client';

import { App } from '../src/App';
import { createPreviewServices } from './createPreviewServices';
import { SCENARIOS } from './scenarios/scenarios';

const query = new URLSearchParams(window.location.search);
const scenarioName = Object.hasOwn(SCENARIOS, query.get('scenario'))
  ? query.get('scenario')
  : 'empty';
const scenario = SCENARIOS[scenarioName];
const weather = query.get('weather') ?? scenario.weather ?? 'seasonal';

function renderFrame() {
  document.getElementById('weather-source').textContent =
    weather === 'live' ? 'Live weather' : 'Simulated weather';

  for (const [name, { title }] of Object.entries(SCENARIOS)) {
    const link = document.createElement('a');
    link.href = `?scenario=${name}`;
    link.textContent = title;
    link.ariaCurrent = String(name === scenarioName);
    document.getElementById('scenario-menu').append(link);
  }
}

renderFrame();
const services = await createPreviewServices({ scenarioName, scenario, weather });
createRoot(document.getElementById('root')).render(<App services={services} />);
