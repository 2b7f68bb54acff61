import "./preview/preview.css";

import { registerRootComponent } from "expo";
import { createElement, lazy, Suspense } from "react";

import { loadDevelopmentApp } from "./load-development-app";

const DevelopmentApp = lazy(async () => ({ default: await loadDevelopmentApp() }));

registerRootComponent(() => createElement(Suspense, null, createElement(DevelopmentApp)));
