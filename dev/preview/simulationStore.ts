import { createStore } from 'zustand';
import { persist } from 'zustand/middleware';
import { DEFAULT_SIMULATION, type Simulation, type SimulationStore } from '../fakes/simulation';

export const simulationStore: SimulationStore = createStore<Simulation>()(
  persist(() => DEFAULT_SIMULATION, { name: 'simulation' }),
);
