- code: model_written
  title: Model-written; not checked against a publication
  publisher: NeerBhoomi

- code: cibrc_insecticides
  title: 'Major Uses of Pesticides: Insecticides, 31 March 2026'
  publisher: Central Insecticides Board and Registration Committee
  url: https://ppqs.gov.in/divisions/cib-rc/major-uses-of-pesticides

- code: cibrc_fungicides
  title: 'Major Uses of Pesticides: Fungicides, 31 March 2026'
  publisher: Central Insecticides Board and Registration Committee
  url: https://ppqs.gov.in/divisions/cib-rc/major-uses-of-pesticides

- code: cibrc_herbicides
  title: 'Major Uses of Pesticides: Herbicides, 31 March 2026'
  publisher: Central Insecticides Board and Registration Committee
  url: https://ppqs.gov.in/divisions/cib-rc/major-uses-of-pesticides

- code: cibrc_registered_uses
  title: 'Major Uses of Pesticides: Insecticides and Fungicides, 30 September 2026, as a table'
  publisher: Central Insecticides Board and Registration Committee
  url: https://github.com/tahcin/pairu/blob/HEAD/data/registered_uses.json
  is_second_hand: true

- code: cibrc_banned
  title: Pesticides Banned, Refused Registration and Restricted in Use, 31 July 2026
  publisher: Central Insecticides Board and Registration Committee
  url: https://github.com/GauravMahajan077/agrisense/tree/HEAD/kb/raw/cibrc

- code: antibiotic_draft_order
  title: Draft order S.O. 5295(E) on antibiotics in agriculture, 17 December 2021
  publisher: Ministry of Agriculture and Farmers Welfare
  is_second_hand: true

- code: pau_kharif
  title: Package of Practices, Kharif 2026
  publisher: Punjab Agricultural University
  url: https://pau.edu/content/ccil/pf/pp_kharif.pdf

- code: pau_rabi
  title: Package of Practices, Rabi 2025-26
  publisher: Punjab Agricultural University
  url: https://pau.edu/content/ccil/pf/pp_rabi.pdf

- code: pau_vegetables
  title: Package of Practices for Vegetables, 2021
  publisher: Punjab Agricultural University
  url: https://github.com/farmrisk-in/farmrisk-rag/tree/HEAD/data/extracted

- code: tnau_agriculture
  title: 'Crop Production Guide: Agriculture, 2020'
  publisher: Tamil Nadu Agricultural University
  url: https://tnau.ac.in/site/research/wp-content/uploads/sites/60/2020/02/Agriculture-CPG-2020.pdf

- code: tnau_horticulture
  title: 'Crop Production Guide: Horticulture Crops, 2020'
  publisher: Tamil Nadu Agricultural University
  url: https://github.com/farmrisk-in/farmrisk-rag/tree/HEAD/data/extracted

- code: icar_kharif
  title: Kharif Agro-Advisories for Farmers, 2025
  publisher: Indian Council of Agricultural Research
  url: https://icar.org.in/sites/default/files/Circulars/ICAR-En-Kharif-Agro-Advisories-for-Farmers-2025.pdf

- code: icar_rabi
  title: Rabi Agro-Advisory for Farmers, 2021
  publisher: Indian Council of Agricultural Research
  url: https://icar.org.in/sites/default/files/2022-09/Rabi-Agro-Advisory-2021-22_0.pdf

- code: pm_kisan_guidelines
  title: PM-KISAN operational guidelines and 2025 press release
  publisher: Ministry of Agriculture and Farmers Welfare
  url: https://github.com/herbariumlabs/vocalpipe/tree/HEAD/datasets

- code: pmfby_guidelines
  title: PMFBY operational guidelines
  publisher: Ministry of Agriculture and Farmers Welfare
  url: https://github.com/herbariumlabs/vocalpipe/tree/HEAD/datasets

- code: kcc_releases
  title: Kisan Credit Card press releases, 2025
  publisher: Press Information Bureau
  url: https://github.com/herbariumlabs/vocalpipe/tree/HEAD/datasets

- code: pdmc_guidelines
  title: Per Drop More Crop operational guidelines, 2023
  publisher: Ministry of Agriculture and Farmers Welfare
  url: https://github.com/herbariumlabs/vocalpipe/tree/HEAD/datasets

- code: pm_kmy_features
  title: 'PM Kisan Maandhan Yojana: salient features'
  publisher: Ministry of Agriculture and Farmers Welfare
  url: https://github.com/herbariumlabs/vocalpipe/tree/HEAD/datasets

- code: soil_health_guidelines
  title: Soil Health Card guidelines
  publisher: Ministry of Agriculture and Farmers Welfare
  url: https://github.com/herbariumlabs/vocalpipe/tree/HEAD/datasets

- code: pkvy_release
  title: Paramparagat Krishi Vikas Yojana press release, 2025
  publisher: Press Information Bureau
  url: https://github.com/herbariumlabs/vocalpipe/tree/HEAD/datasets

- code: natural_farming_module
  title: Natural farming awareness module for Krishi Sakhis
  publisher: Ministry of Agriculture and Farmers Welfare
- code: midh_guidelines
  title: Horticulture mission operational guidelines, 2025
  publisher: Ministry of Agriculture and Farmers Welfare
- code: aif_guidelines
  title: Agriculture Infrastructure Fund guidelines
  publisher: Ministry of Agriculture and Farmers Welfare
- code: fpo_guidelines
  title: Farmer producer organization scheme guidelines
  publisher: Ministry of Agriculture and Farmers Welfare
- code: pmfme_questions
  title: PMFME frequently asked questions
  publisher: Ministry of Food Processing Industries
- code: msp_kharif_2026
  title: Support prices for kharif crops, marketing season 2026-27
  publisher: Press Information Bureau
  url: https://www.pib.gov.in/PressReleasePage.aspx?PRID=2260618
  is_second_hand: true

- code: msp_rabi_2026
  title: Support prices for rabi crops, marketing season 2026-27
  publisher: Press Information Bureau
  url: https://www.pib.gov.in/PressReleasePage.aspx?PRID=2173567
  is_second_hand: true

- code: msp_rabi_2027
  title: Support prices for rabi crops, marketing season 2027-28
  publisher: Press Information Bureau
  url: https://www.pib.gov.in/PressReleasePage.aspx?PRID=2316941
  is_second_hand: true

- code: frp_sugarcane_2026
  title: Fair and remunerative price of sugarcane, season 2026-27
  publisher: Press Information Bureau
  url: https://www.pib.gov.in/PressReleasePage.aspx?PRID=2258113
  is_second_hand: true

- code: msp_copra_2026
  title: Support price for copra, 2026 season
  publisher: Press Information Bureau
  is_second_hand: true

- code: cibrc_bio_insecticides
  title: 'Major Uses of Pesticides: Bio-insecticides, 31 March 2026'
  publisher: Central Insecticides Board and Registration Committee
  url: https://ppqs.gov.in/divisions/cib-rc/major-uses-of-pesticides
