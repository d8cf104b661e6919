# The crops on which each chemical pesticide is registered, with the waiting period in days, or null
# where the register gives none. Where formulations differ, the period is the longest of the uses in
# formulations/, or else the upper median of the sprayed formulations.
# A herbicide lists only crops that tolerate it, so 2,4-D omits its directed uses in orchards.
- ingredient: abamectin
  waiting_days_by_crop: {apple: 7, grapes: 3, rose: 3, tomato: 3}
  source: cibrc_registered_uses
- ingredient: acephate
  waiting_days_by_crop: {cardamom: 14, chilli: 7, cotton: 18, rice: 21, safflower: 15}
  source: cibrc_registered_uses
- ingredient: acetamiprid
  waiting_days_by_crop: {cabbage: 7, chilli: 3, cotton: 15, okra: 3, rice: 7, tea: 7}
  source: cibrc_registered_uses
- ingredient: ametryn
  waiting_days_by_crop: {sugarcane: null}
  source: cibrc_herbicides
- ingredient: anilofos
  waiting_days_by_crop: {rice: null}
  source: cibrc_herbicides
- ingredient: atrazine
  waiting_days_by_crop: {maize: null, sugarcane: null}
  source: cibrc_herbicides
- ingredient: azoxystrobin
  waiting_days_by_crop: {chilli: 5, cucumber: 5, cumin: 28, grapes: 7, mango: 5, pomegranate: 5, potato: 12, tomato: 3}
  source: cibrc_registered_uses
- ingredient: azoxystrobin_difenoconazole
  waiting_days_by_crop: {banana: 57, black_gram: 23, chilli: 5, coffee: 62, cotton: 12, groundnut: 46, maize: 26, onion: 7, rice: 31, soybean: 16, sugarcane: 265, tomato: 5, turmeric: 60, wheat: 35}
  source: cibrc_registered_uses
- ingredient: bensulfuron
  waiting_days_by_crop: {rice: null}
  source: cibrc_herbicides
- ingredient: bentazone
  waiting_days_by_crop: {rice: null, soybean: null}
  source: cibrc_herbicides
- ingredient: bifenthrin
  waiting_days_by_crop: {apple: 21, cotton: 15, rice: 21, sugarcane: 300, tea: 11}
  source: cibrc_registered_uses
- ingredient: bispyribac
  waiting_days_by_crop: {rice: 78}
  source: cibrc_herbicides
- ingredient: bromadiolone
  waiting_days_by_crop: {chickpea: null, coconut: null, groundnut: null, rice: null, sugarcane: null, wheat: null}
  source: cibrc_registered_uses
- ingredient: buprofezin
  waiting_days_by_crop: {chilli: 5, cotton: 20, grapes: 7, mango: 20, okra: 5, rice: 20}
  source: cibrc_registered_uses
- ingredient: butachlor
  waiting_days_by_crop: {rice: 120}
  source: cibrc_herbicides
- ingredient: captan
  waiting_days_by_crop: {apple: 8, beans: null, brinjal: null, cabbage: null, cauliflower: null, chilli: 8, citrus: null, grapes: 8, potato: 21, rice: null, rose: null, tomato: 6}
  source: cibrc_registered_uses
- ingredient: carbendazim
  waiting_days_by_crop: {apple: null, ash_gourd: null, barley: null, beans: null, ber: null, bitter_gourd: null, bottle_gourd: null, brinjal: null, cassava: null, chilli: null, cotton: null, cowpea: null, cucumber: null, grapes: 30, green_gram: null, groundnut: null, guar: null, ivy_gourd: null, jute: null, mango: 15, muskmelon: null, pea: null, pointed_gourd: null, pumpkin: null, rice: null, ridge_gourd: null, rose: null, round_gourd: null, snake_gourd: null, sponge_gourd: null, tobacco: null, walnut: null, watermelon: null, wheat: null}
  source: cibrc_registered_uses
- ingredient: carbendazim_mancozeb
  waiting_days_by_crop: {apple: 20, black_gram: null, chickpea: null, chilli: 3, citrus: 30, cotton: 71, grapes: 7, groundnut: 72, maize: 37, mango: 7, onion: null, pea: null, potato: 47, rice: 57, soybean: 31, tea: 7, wheat: null}
  source: cibrc_registered_uses
- ingredient: carbosulfan
  waiting_days_by_crop: {brinjal: 5, chilli: 8, cotton: 70, cumin: 17, rice: 14}
  source: cibrc_registered_uses
- ingredient: carboxin
  waiting_days_by_crop: {barley: null, cotton: null, wheat: null}
  source: cibrc_registered_uses
- ingredient: carboxin_thiram
  waiting_days_by_crop: {cotton: null, groundnut: null, pigeon_pea: null, potato: null, soybean: null, wheat: null}
  source: cibrc_registered_uses
- ingredient: carfentrazone
  waiting_days_by_crop: {rice: null, wheat: 80}
  source: cibrc_herbicides
- ingredient: cartap
  waiting_days_by_crop: {rice: 21}
  source: cibrc_registered_uses
- ingredient: chlorantraniliprole
  waiting_days_by_crop: {bitter_gourd: 7, black_gram: 20, brinjal: 22, cabbage: 3, chickpea: 11, chilli: 3, cotton: 9, green_gram: 14, groundnut: 28, maize: 10, okra: 5, pigeon_pea: 29, rice: 53, soybean: 22, sugarcane: 208, tomato: 3}
  source: cibrc_registered_uses
- ingredient: chlorfenapyr
  waiting_days_by_crop: {brinjal: 10, cabbage: 7, chickpea: 49, chilli: 7, cotton: 48, pigeon_pea: 41, soybean: 21}
  source: cibrc_registered_uses
- ingredient: chlorimuron
  waiting_days_by_crop: {rice: null, soybean: null}
  source: cibrc_herbicides
- ingredient: chlorothalonil
  waiting_days_by_crop: {apple: 45, cauliflower: 3, chilli: 10, grapes: 60, groundnut: 14, potato: 14, watermelon: 3}
  source: cibrc_registered_uses
- ingredient: chlorpyrifos
  waiting_days_by_crop: {apple: null, barley: null, beans: null, brinjal: null, cabbage: null, chickpea: 7, cotton: 30, groundnut: null, mustard: null, onion: null, rice: 15, sugarcane: null, wheat: null}
  source: cibrc_registered_uses
- ingredient: clethodim
  waiting_days_by_crop: {cotton: null, onion: null, soybean: null}
  source: cibrc_herbicides
- ingredient: clodinafop
  waiting_days_by_crop: {wheat: 110}
  source: cibrc_herbicides
- ingredient: clodinafop_metsulfuron
  waiting_days_by_crop: {wheat: 100}
  source: cibrc_herbicides
- ingredient: clomazone
  waiting_days_by_crop: {rice: null, soybean: null, sugarcane: null}
  source: cibrc_herbicides
- ingredient: clothianidin
  waiting_days_by_crop: {cotton: 76, grapes: 15, groundnut: 62, okra: null, rice: 12, sugarcane: 310, tea: 5}
  source: cibrc_registered_uses
- ingredient: copper_hydroxide
  waiting_days_by_crop: {chilli: 5, cucumber: 15, grapes: 12, potato: 22, rice: 10, tea: 3, tomato: 3}
  source: cibrc_registered_uses
- ingredient: copper_oxychloride
  waiting_days_by_crop: {banana: null, betel_vine: null, cardamom: null, chilli: null, citrus: null, coconut: null, coffee: null, grapes: 30, mango: 10, potato: null, tobacco: null, tomato: null}
  source: cibrc_registered_uses
- ingredient: cyantraniliprole
  waiting_days_by_crop: {bitter_gourd: 5, brinjal: 3, cabbage: 5, capsicum: 3, chilli: 3, citrus: 5, cotton: 7, cucumber: 42, grapes: 5, maize: null, okra: 3, pomegranate: 5, potato: 12, ridge_gourd: 5, tomato: 3, watermelon: 5}
  source: cibrc_registered_uses
- ingredient: cyhalofop
  waiting_days_by_crop: {rice: null}
  source: cibrc_herbicides
- ingredient: cymoxanil_mancozeb
  waiting_days_by_crop: {citrus: 82, cucumber: 10, grapes: 10, potato: 10, tomato: 10}
  source: cibrc_registered_uses
- ingredient: cypermethrin
  waiting_days_by_crop: {brinjal: 3, cabbage: 7, cotton: 7, okra: 3, sunflower: 14, wheat: 14}
  source: cibrc_registered_uses
- ingredient: deltamethrin
  waiting_days_by_crop: {brinjal: 3, chilli: 5, cotton: 30, groundnut: 3, mango: 1, okra: 3, onion: 5, pigeon_pea: 10, rice: 13, tea: 15, tomato: 3, wheat: null}
  source: cibrc_registered_uses
- ingredient: diafenthiuron
  waiting_days_by_crop: {brinjal: 3, cabbage: 7, cardamom: 7, chilli: 3, citrus: 30, cotton: 21, okra: 5, potato: 44, soybean: 44, tomato: 5, watermelon: 5}
  source: cibrc_registered_uses
- ingredient: dicamba
  waiting_days_by_crop: {maize: null, wheat: null}
  source: cibrc_herbicides
- ingredient: diclosulam
  waiting_days_by_crop: {groundnut: null, soybean: 60}
  source: cibrc_herbicides
- ingredient: difenoconazole
  waiting_days_by_crop: {apple: 14, chilli: 15, cumin: 15, grapes: 10, groundnut: 34, onion: 20, pomegranate: 7, rice: 25, wheat: null}
  source: cibrc_registered_uses
- ingredient: dimethoate
  waiting_days_by_crop: {brinjal: null, castor: null, cauliflower: null, cotton: 24, maize: null, mustard: null, okra: null, pearl_millet: null, potato: null, rose: null, safflower: null, sorghum: null}
  source: cibrc_registered_uses
- ingredient: dinotefuran
  waiting_days_by_crop: {brinjal: 7, cotton: 15, rice: 32}
  source: cibrc_registered_uses
- ingredient: diuron
  waiting_days_by_crop: {banana: null, citrus: null, cotton: null, grapes: null, maize: null, rubber: null, sugarcane: null}
  source: cibrc_herbicides
- ingredient: emamectin
  waiting_days_by_crop: {brinjal: 3, cabbage: 3, chickpea: 14, chilli: 3, cotton: 10, grapes: 5, okra: 5, pigeon_pea: 14, rice: 48, soybean: 20, tea: 1}
  source: cibrc_registered_uses
- ingredient: emamectin_thiamethoxam
  waiting_days_by_crop: {green_gram: 15}
  source: cibrc_registered_uses
- ingredient: ethion
  waiting_days_by_crop: {chickpea: 21, chilli: 5, cotton: 25, pigeon_pea: 21, soybean: 30, tea: 3}
  source: cibrc_registered_uses
- ingredient: ethoxysulfuron
  waiting_days_by_crop: {rice: 110, sugarcane: null}
  source: cibrc_herbicides
- ingredient: fenoxaprop
  waiting_days_by_crop: {black_gram: null, cotton: null, groundnut: null, jute: null, onion: null, rice: 61, soybean: null, wheat: null}
  source: cibrc_herbicides
- ingredient: fenpropathrin
  waiting_days_by_crop: {brinjal: null, chilli: null, cotton: 14, okra: null, rice: 58, tea: null}
  source: cibrc_registered_uses
- ingredient: fenvalerate
  waiting_days_by_crop: {brinjal: 5, cauliflower: 7, cotton: 7, okra: 7}
  source: cibrc_registered_uses
- ingredient: fipronil
  waiting_days_by_crop: {cabbage: 15, chilli: 7, cotton: 7, grapes: 10, onion: 15, rice: 32, sugarcane: 270, wheat: 106}
  source: cibrc_registered_uses
- ingredient: fipronil_flonicamid
  waiting_days_by_crop: {cotton: 33}
  source: cibrc_registered_uses
- ingredient: fipronil_imidacloprid
  waiting_days_by_crop: {chilli: 7, groundnut: 106, sugarcane: 296}
  source: cibrc_registered_uses
- ingredient: flonicamid
  waiting_days_by_crop: {brinjal: 15, chilli: 5, cotton: 25, mango: 15, okra: 10, potato: 20, rice: 36, soybean: 35, tomato: 5}
  source: cibrc_registered_uses
- ingredient: fluazifop
  waiting_days_by_crop: {cotton: null, groundnut: null, soybean: null}
  source: cibrc_herbicides
- ingredient: flubendiamide
  waiting_days_by_crop: {black_gram: 23, brinjal: 5, cabbage: 7, cardamom: 15, chickpea: 5, chilli: 7, cotton: 25, groundnut: 31, maize: 55, okra: 3, pigeon_pea: 30, rice: 40, soybean: 17, sugarcane: 204, tea: 7, tomato: 5}
  source: cibrc_registered_uses
- ingredient: fluchloralin
  waiting_days_by_crop: {cotton: null, soybean: null}
  source: cibrc_herbicides
- ingredient: fomesafen
  waiting_days_by_crop: {black_gram: null, green_gram: null, groundnut: null, soybean: null}
  source: cibrc_herbicides
- ingredient: glufosinate
  is_non_selective: true
  source: cibrc_herbicides
- ingredient: glyphosate
  is_non_selective: true
  source: cibrc_herbicides
- ingredient: halosulfuron
  waiting_days_by_crop: {bottle_gourd: 46, maize: null, sugarcane: null}
  source: cibrc_herbicides
- ingredient: haloxyfop
  waiting_days_by_crop: {black_gram: null, cotton: null, mint: 7, onion: null, soybean: null}
  source: cibrc_herbicides
- ingredient: hexaconazole
  waiting_days_by_crop: {apple: 30, chilli: 7, coffee: 54, grapes: 14, groundnut: 30, mango: 30, potato: 21, rice: 40, soybean: 30, tea: 7}
  source: cibrc_registered_uses
- ingredient: imazamox
  waiting_days_by_crop: {groundnut: null, pigeon_pea: null, soybean: null}
  source: cibrc_herbicides
- ingredient: imazethapyr
  waiting_days_by_crop: {black_gram: 56, green_gram: 46, groundnut: 102, pigeon_pea: 125, soybean: 72}
  source: cibrc_herbicides
- ingredient: imazethapyr_imazamox
  waiting_days_by_crop: {guar: 64}
  source: cibrc_herbicides
- ingredient: imidacloprid
  waiting_days_by_crop: {black_gram: null, chickpea: null, chilli: 40, citrus: 15, cotton: 40, cucumber: 5, cumin: null, grapes: 32, groundnut: 40, maize: null, mango: 45, mustard: null, okra: 3, pearl_millet: null, potato: 30, rice: 40, sorghum: null, soybean: null, sugarcane: 45, sunflower: 30, tea: 7, tomato: 5, wheat: null}
  source: cibrc_registered_uses
- ingredient: imidacloprid_lambda_cyhalothrin
  waiting_days_by_crop: {rice: 10}
  source: cibrc_registered_uses
- ingredient: indoxacarb
  waiting_days_by_crop: {cabbage: 7, chickpea: 19, chilli: 5, cotton: 16, pigeon_pea: 15, rice: 37, soybean: 36, tomato: 5}
  source: cibrc_registered_uses
- ingredient: isoprothiolane
  waiting_days_by_crop: {rice: 60}
  source: cibrc_registered_uses
- ingredient: isoproturon
  waiting_days_by_crop: {wheat: null}
  source: cibrc_herbicides
- ingredient: kasugamycin
  waiting_days_by_crop: {cabbage: 20, chilli: 5, potato: 8, rice: 30, tomato: 3}
  source: cibrc_registered_uses
- ingredient: kasugamycin_copper_oxychloride
  waiting_days_by_crop: {pomegranate: 10}
  source: cibrc_registered_uses
- ingredient: lambda_cyhalothrin
  waiting_days_by_crop: {brinjal: 5, cardamom: 34, chickpea: 6, chilli: 5, cotton: 21, grapes: 7, groundnut: 10, mango: 7, okra: 5, onion: 5, pigeon_pea: 15, pomegranate: 5, rice: 15, soybean: 31, tomato: 5}
  source: cibrc_registered_uses
- ingredient: malathion
  waiting_days_by_crop: {cabbage: null, rice: null}
  source: cibrc_registered_uses
- ingredient: mancozeb
  waiting_days_by_crop: {apple: 40, banana: null, cauliflower: null, chilli: null, cumin: null, grapes: null, groundnut: null, maize: null, potato: 35, rice: null, tomato: 10, wheat: null}
  source: cibrc_registered_uses
- ingredient: mesosulfuron
  waiting_days_by_crop: {wheat: null}
  source: cibrc_herbicides
- ingredient: mesotrione
  waiting_days_by_crop: {maize: null, sugarcane: null}
  source: cibrc_herbicides
- ingredient: metalaxyl
  waiting_days_by_crop: {chilli: null, ginger: null, maize: null, mustard: null, pearl_millet: 76, sorghum: 114, sunflower: 90, tomato: null}
  source: cibrc_registered_uses
- ingredient: metalaxyl_chlorothalonil
  waiting_days_by_crop: {ginger: 193}
  source: cibrc_registered_uses
- ingredient: metalaxyl_mancozeb
  waiting_days_by_crop: {black_pepper: null, chilli: 53, grapes: 60, mustard: 60, pearl_millet: 49, pomegranate: 5, potato: 49, tobacco: null}
  source: cibrc_registered_uses
- ingredient: metolachlor
  waiting_days_by_crop: {soybean: null}
  source: cibrc_herbicides
- ingredient: metribuzin
  waiting_days_by_crop: {potato: 30, soybean: null, sugarcane: 60, tomato: null, wheat: null}
  source: cibrc_herbicides
- ingredient: metsulfuron
  waiting_days_by_crop: {rice: 71, sugarcane: 346, wheat: 76}
  source: cibrc_herbicides
- ingredient: novaluron
  waiting_days_by_crop: {cabbage: 5, chickpea: 7, chilli: 3, cotton: 40, tomato: null}
  source: cibrc_registered_uses
- ingredient: oxadiargyl
  waiting_days_by_crop: {cabbage: null, cumin: 87, mustard: 35, rice: null, sunflower: null}
  source: cibrc_herbicides
- ingredient: oxyfluorfen
  waiting_days_by_crop: {mint: null, onion: null, rice: null, tea: null}
  source: cibrc_herbicides
- ingredient: paraquat
  is_non_selective: true
  source: cibrc_herbicides
- ingredient: pendimethalin
  waiting_days_by_crop: {chilli: 98, cotton: null, cumin: 91, groundnut: 103, mustard: 111, onion: 104, pigeon_pea: 133, rice: null, soybean: 110, wheat: null}
  source: cibrc_herbicides
- ingredient: penoxsulam
  waiting_days_by_crop: {rice: null}
  source: cibrc_herbicides
- ingredient: pinoxaden
  waiting_days_by_crop: {wheat: 90}
  source: cibrc_herbicides
- ingredient: pretilachlor
  waiting_days_by_crop: {rice: 90}
  source: cibrc_herbicides
- ingredient: profenofos
  waiting_days_by_crop: {chilli: 3, cotton: 15, onion: 80, soybean: 40}
  source: cibrc_registered_uses
- ingredient: profenofos_cypermethrin
  waiting_days_by_crop: {cotton: 14}
  source: cibrc_registered_uses
- ingredient: propaquizafop
  waiting_days_by_crop: {black_gram: null, chickpea: 39, chilli: 31, cotton: null, groundnut: null, guar: 63, jute: null, onion: null, sesame: 59, soybean: null, tomato: null}
  source: cibrc_herbicides
- ingredient: propaquizafop_oxyfluorfen
  waiting_days_by_crop: {onion: 7}
  source: cibrc_herbicides
- ingredient: propargite
  waiting_days_by_crop: {apple: 9, brinjal: 6, chilli: 7, tea: 7}
  source: cibrc_registered_uses
- ingredient: propiconazole
  waiting_days_by_crop: {cotton: 23, groundnut: 15, rice: 30, soybean: 26, tea: 7, wheat: 30}
  source: cibrc_registered_uses
- ingredient: propineb
  waiting_days_by_crop: {apple: 30, chilli: 10, cotton: 27, grapes: 40, pomegranate: 10, potato: 15, rice: null, tomato: 10}
  source: cibrc_registered_uses
- ingredient: pymetrozine
  waiting_days_by_crop: {mango: 36, rice: 19}
  source: cibrc_registered_uses
- ingredient: pyrazosulfuron
  waiting_days_by_crop: {rice: 95}
  source: cibrc_herbicides
- ingredient: pyriproxyfen
  waiting_days_by_crop: {brinjal: 7, chilli: 7, cotton: 50, okra: 7}
  source: cibrc_registered_uses
- ingredient: pyrithiobac
  waiting_days_by_crop: {cotton: 160}
  source: cibrc_herbicides
- ingredient: pyroxasulfone
  waiting_days_by_crop: {maize: 103, soybean: 94, wheat: 131}
  source: cibrc_herbicides
- ingredient: quinalphos
  waiting_days_by_crop: {apple: null, banana: null, beans: null, black_gram: null, cauliflower: null, chickpea: null, chilli: null, citrus: null, cotton: 7, groundnut: 30, mustard: null, okra: 7, pigeon_pea: 30, pomegranate: null, rice: 40, safflower: null, sesame: null, soybean: null, tea: 7, tomato: 7, wheat: null}
  source: cibrc_registered_uses
- ingredient: quizalofop
  waiting_days_by_crop: {black_gram: 52, cotton: 94, groundnut: 89, onion: 7, soybean: 95}
  source: cibrc_herbicides
- ingredient: spinetoram
  waiting_days_by_crop: {brinjal: 3, chickpea: 20, chilli: 7, cotton: 30, grapes: 5, maize: 32, mango: 21, okra: 3, pigeon_pea: 23, rice: 20, soybean: 30, tomato: 3}
  source: cibrc_registered_uses
- ingredient: spinosad
  waiting_days_by_crop: {brinjal: 3, cabbage: 3, cauliflower: 3, chilli: 3, cotton: 10, grapes: 15, pigeon_pea: 47}
  source: cibrc_registered_uses
- ingredient: spiromesifen
  waiting_days_by_crop: {apple: 30, brinjal: 5, chilli: 7, cotton: 10, okra: 3, tea: 7, tomato: 3}
  source: cibrc_registered_uses
- ingredient: sulfentrazone
  waiting_days_by_crop: {soybean: null, sugarcane: null}
  source: cibrc_herbicides
- ingredient: sulfosulfuron
  waiting_days_by_crop: {wheat: 110}
  source: cibrc_herbicides
- ingredient: tebuconazole
  waiting_days_by_crop: {apple: 30, black_gram: 17, cabbage: 5, chickpea: null, chilli: 5, coffee: 26, cumin: 28, grapes: 60, groundnut: 49, mango: 15, onion: 21, pomegranate: 59, rice: 10, soybean: 14, tomato: 5, wheat: 41}
  source: cibrc_registered_uses
- ingredient: tebuconazole_trifloxystrobin
  waiting_days_by_crop: {apple: 30, banana: 20, brinjal: 5, chickpea: null, chilli: 5, coffee: 11, cotton: 28, cumin: 32, grapes: 34, maize: 15, mango: 15, okra: 3, onion: 29, pea: 10, potato: null, rice: 21, tea: 7, tomato: 5, wheat: 40}
  source: cibrc_registered_uses
- ingredient: tembotrione
  waiting_days_by_crop: {maize: 55}
  source: cibrc_herbicides
- ingredient: thiacloprid
  waiting_days_by_crop: {apple: 30, brinjal: 5, chilli: 5, cotton: 52, rice: 30, soybean: 17, tea: 7}
  source: cibrc_registered_uses
- ingredient: thiamethoxam
  waiting_days_by_crop: {brinjal: 3, chilli: null, citrus: 20, cotton: 21, cumin: 5, grapes: 15, groundnut: 57, maize: null, mango: 30, mustard: 21, okra: 5, potato: 77, rice: 14, sorghum: null, soybean: null, sugarcane: 237, sunflower: null, tea: 7, tomato: 5, wheat: 21}
  source: cibrc_registered_uses
- ingredient: thiamethoxam_lambda_cyhalothrin
  waiting_days_by_crop: {chilli: 3, citrus: 10, cotton: 26, maize: 42, soybean: 48, tomato: 5}
  source: cibrc_registered_uses
- ingredient: thifluzamide
  waiting_days_by_crop: {potato: null, rice: 28, tomato: 7}
  source: cibrc_registered_uses
- ingredient: thiodicarb
  waiting_days_by_crop: {black_gram: 17, brinjal: 6, cabbage: 7, chilli: 6, cotton: 30, pigeon_pea: 30}
  source: cibrc_registered_uses
- ingredient: thiophanate_methyl
  waiting_days_by_crop: {apple: 3, bottle_gourd: 1, chilli: 10, cotton: 47, grapes: 7, groundnut: 27, papaya: 8, rice: 37, soybean: 23, tomato: 7}
  source: cibrc_registered_uses
- ingredient: thiram
  waiting_days_by_crop: {barley: null, cotton: null, groundnut: null, maize: null, potato: null, rice: null, sorghum: null, wheat: null}
  source: cibrc_registered_uses
- ingredient: topramezone
  waiting_days_by_crop: {maize: 83}
  source: cibrc_herbicides
- ingredient: tricyclazole
  waiting_days_by_crop: {rice: 30}
  source: cibrc_registered_uses
- ingredient: triflumezopyrim
  waiting_days_by_crop: {mango: 30, rice: 21}
  source: cibrc_registered_uses
- ingredient: two_four_d
  waiting_days_by_crop: {maize: 60, rice: null, sorghum: null, sugarcane: 300, wheat: null}
  source: cibrc_herbicides
- ingredient: validamycin
  waiting_days_by_crop: {rice: null}
  source: cibrc_registered_uses
- ingredient: wettable_sulphur
  waiting_days_by_crop: {apple: null, beans: null, black_gram: null, chilli: null, citrus: null, coriander: null, cowpea: null, cumin: null, grapes: 10, green_gram: null, groundnut: null, guar: null, mango: 10, okra: null, pea: null, rose: null, rubber: null, sorghum: null, tobacco: null, wheat: 24}
  source: cibrc_registered_uses
- ingredient: zineb
  waiting_days_by_crop: {apple: null, ash_gourd: null, bitter_gourd: null, bottle_gourd: null, brinjal: null, cauliflower: null, chilli: null, citrus: null, cucumber: null, cumin: null, finger_millet: null, grapes: null, guava: null, ivy_gourd: null, maize: null, muskmelon: null, onion: null, pointed_gourd: null, potato: null, pumpkin: null, rice: null, ridge_gourd: null, round_gourd: null, snake_gourd: null, sorghum: null, sponge_gourd: null, tobacco: null, tomato: null, watermelon: null, wheat: null}
  source: cibrc_registered_uses
